import { checkBundles } from './check-bundles';
import { checkLibraries } from './check-libraries';
import { checkProjects } from './check-projects';

console.log('Checking the native libraries');
checkLibraries();

console.log('\nGenerating the native projects');
checkProjects();

console.log('\nExporting the iOS and Android bundles, which takes a few minutes');
checkBundles();
