/** A promise that is settled from outside. Node 20 lacks Promise.withResolvers. */
export class Deferred<Value = void> {
  resolve: (value: Value) => void = () => {};
  reject: (error: Error) => void = () => {};
  readonly promise = new Promise<Value>((resolve, reject) => {
    this.resolve = resolve;
    this.reject = reject;
  });
}
