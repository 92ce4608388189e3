// three.cjs, which @react-three/fiber/native loads, calls process.emitWarning on import to announce
// its deprecation. React Native's `process` has no such function.
process.emitWarning ??= () => {};
