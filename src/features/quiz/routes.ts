export interface QuizRoutes {
  Quiz: undefined;
}
