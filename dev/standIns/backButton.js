/** The Escape key stands in for the Android back button. */
export const backButton = {
    subscribe: (handlePress) => {
        const handleKeyDown = (event) => event.key === 'Escape' && handlePress();
        window.addEventListener('keydown', handleKeyDown, true);
        return () => window.removeEventListener('keydown', handleKeyDown, true);
    },
    leaveApp: () => console.info('A phone would now show its home screen.'),
};
