const system = navigator.userAgentData?.platform;

export const deviceName = system ? `Browser on ${system}` : 'Browser';

export const restartApp = () => location.replace('/feeds');

export const clearCaches = () => sessionStorage.clear();
