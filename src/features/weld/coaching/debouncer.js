/** Follows a boolean input once that has kept a new value for `delayS`. The output starts as false. */
export function createDebouncer(delayS) {
  let output = false;
  let changeTimeS = null;

  function addValue(timeS, input) {
    changeTimeS = input === output ? null : (changeTimeS ?? timeS);
    if (changeTimeS !== null && timeS - changeTimeS >= delayS) {
      output = input;
      changeTimeS = null;
    }
    return output;
  }

  return { addValue };
}
