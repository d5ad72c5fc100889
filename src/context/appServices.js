let registeredServices;

/** Called once by `App` with the Firebase clients and device adapters of the entry point. */
export const registerServices = (services) => {
    registeredServices = services;
};

export const getServices = () => registeredServices;
