import 'expo-router/entry';
// A browser loads routes on demand. Importing the first screen's routes here keeps them in the start bundle.
import './app/_layout';
import './app/(app)/_layout';
import './app/(app)/(tabs)/_layout';
import './app/(app)/(tabs)/index';
