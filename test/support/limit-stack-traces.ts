// React captures a stack for each element, which is slow at Jest's limit of 100 frames. The limit is
// lowered only after the imports, since jest-expo finds the mock of a native module by its stack.
beforeAll(() => {
  Error.stackTraceLimit = Number(process.env.STACK_TRACE_LIMIT ?? 3);
});
