export {
  analysisStore,
  createAnalysis,
  startDemo,
  useAnalysis,
  usePageUri,
  useRecentAnalyses,
  type Analysis,
} from './analyses';
export { chooseImages, recoverImages } from './chooseImages';
export { deleteAllData } from './deleteAllData';
export { claimPlus, useAllowanceLabel, useEntitlement } from './entitlement';
export { checkGates, type Gate } from './gates';
export { launch } from './launch';
export {
  currentBudget,
  groupByDay,
  logFood,
  logStore,
  removeEntry,
  restoreEntry,
  updateEntry,
  useDayBudget,
  useDayLog,
  type DayLog,
  type Food,
} from './log';
export { baseOf, entryAmounts, exactRanges, isAiEstimate, type LogEntry, type Totals } from './logEntry';
export { makeItFit, type FitOutcome } from './makeItFit';
export { setConsent, setExclusion, updateProfile, useProfile, type Profile } from './profile';
export { saveResult, useResult, type Result, type ResultState } from './results';
export { cancelAnalysis, deleteAnalysis, failureOf, runAnalysis, type Outcome } from './runAnalysis';
export { dismissUnreadable, retryWrites, useStorageProblems } from './storage/writes';
export { useToday } from './today';
