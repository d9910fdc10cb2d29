export { EmptyPlanState } from './EmptyPlanState';
