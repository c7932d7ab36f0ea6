/** Buys the yearly plan without the paywall, before or after `launchApp()`. It lasts over a relaunch. */
export async function subscribeOnPhone() {
  await require('@/stores/subscription').purchase('plus.yearly');
}

/** Runs one of the test store's simulations, such as `lapse`. */
export async function simulateOnPhone(simulation: string) {
  await require('@/stores/subscription').runSimulation(simulation);
}
