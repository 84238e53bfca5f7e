import Ionicons from '@expo/vector-icons/Ionicons';

export const Glyph = (props) => <Ionicons aria-hidden {...props} />;
