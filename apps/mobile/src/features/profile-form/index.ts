export { BodyWeightField, DisplayNameField } from './profile-fields';
export { FITNESS_LEVEL_LABELS, FitnessLevelField } from './fitness-level-field';
export { useProfileForm } from './use-profile-form';
