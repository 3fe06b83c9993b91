export type CoursesRoutes = {
  Courses: undefined;
  Course: { courseId: string };
  CourseLesson: { lessonId: string };
  CourseFinished: { courseId: string };
};
