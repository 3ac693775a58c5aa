import { WeeklyReviewScreen } from './WeeklyReviewScreen';

export const progressRoutes = { WeeklyReview: WeeklyReviewScreen };
