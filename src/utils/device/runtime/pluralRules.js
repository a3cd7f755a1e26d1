// Hermes has no Intl.PluralRules, without which i18next gets French plurals wrong.
import 'intl-pluralrules';
