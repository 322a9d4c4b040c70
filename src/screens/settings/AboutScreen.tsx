import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';
import { Section } from '../../components/Section';
import { useServices } from '../../hooks/useServices';

export function AboutScreen() {
  const { appVersion } = useServices().buildSettings;
  return (
    <Screen>
      <ScreenTitle title="Travel Survival Kit" subtitle={`Version ${appVersion}`} />
      <Notice
        title="About allergen warnings"
        message="The dictionary is model-labelled: AI models wrote and cross-checked it, and no clinician has reviewed it. Recipes vary and photos can be misread, so always ask the kitchen and carry your medicine."
      />
      <Notice
        tone="neutral"
        title="About the phrases and tips"
        message="AI models wrote these too. No native speaker or clinician has reviewed the Chinese or the medical wording."
      />
      <Section title="Privacy">
        <RowGroup>
          <ListRow
            title="No account and no tracking"
            subtitle="Your trip, cards, addresses and photos stay on this phone, and are left out of cloud backups."
          />
          <ListRow title="Photos are read on the phone" subtitle="Menus and QR codes are never uploaded." />
          <ListRow
            title="What goes online"
            subtitle="The name of your city for weather, a check for new content, and a menu line when you tap Translate. Partner sites have their own privacy rules."
          />
        </RowGroup>
      </Section>
      <Section title="Data credits">
        <RowGroup>
          <ListRow title="Cities" subtitle="GeoNames (CC BY 4.0) and QWeather LocationList" />
          <ListRow title="Entry rules" subtitle="China Easy Mode (CC BY 4.0)" />
          <ListRow title="Countries and currencies" subtitle="Unicode CLDR and Annexare Countries" />
          <ListRow title="Map" subtitle="Natural Earth" />
          <ListRow title="Weather and air quality" subtitle="Open-Meteo (CC BY 4.0)" />
          <ListRow title="Exchange rates" subtitle="Frankfurter" />
          <ListRow title="Chinese characters and pinyin" subtitle="OpenCC and pinyin-pro" />
          <ListRow title="Type and icons" subtitle="Fraunces, Inter and Noto (SIL Open Font License), and Lucide" />
        </RowGroup>
      </Section>
    </Screen>
  );
}
