import { checkBundles } from './check-bundles';
import { checkProjects } from './check-projects';

console.log('Generating the native projects');
checkProjects();

console.log('\nExporting the iOS and Android bundles, which takes a few minutes');
checkBundles();
