// Metro's progress bar needs this, and Node has it only from version 22.
Promise.withResolvers ??= () => {
  /** @type {any} */
  const deferred = {};
  deferred.promise = new Promise((resolve, reject) => Object.assign(deferred, { resolve, reject }));
  return deferred;
};
