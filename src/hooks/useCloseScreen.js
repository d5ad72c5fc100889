import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';

/** Returns a function that removes this screen from the stack, even if it is covered or was left during a save. */
export const useCloseScreen = () => {
    const navigation = useNavigation();
    const { key } = useRoute();
    return () =>
        navigation.dispatch((state) => {
            const routes = state.routes.filter((route) => route.key !== key);
            return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
        });
};
