// In development React captures a stack for every element, and Jest's limit of 100 frames makes that slow.
Error.stackTraceLimit = 10;
