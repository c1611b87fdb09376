export interface QuizTables {}
