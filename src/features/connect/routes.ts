export type ConnectRoutes = {
  Connect: undefined;
  ConnectInstructor: { instructorId: string };
  ConnectThread: { requestId: string };
};
