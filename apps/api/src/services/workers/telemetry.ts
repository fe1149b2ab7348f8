/**
 * onnxruntime reports to Microsoft unless the process's real environment says not to, and only the main thread can
 * change that. Call this there before any thread loads it.
 */
export function turnTelemetryOff(): void {
  process.env.ORT_DISABLE_TELEMETRY = '1';
}
