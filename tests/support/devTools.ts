/** The parts of dev/ that module tests share, so that nothing under src/ depends on its layout. */
export { createRecordingNotifier } from '../../dev/adapters/recordingNotifier';
export { createFiveYearLearner } from '../../dev/fixtures/learners';
