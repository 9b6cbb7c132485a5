/** @import { LayoutProps } from './PageStack' */
import { CommonActions } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { IconButton } from '../src/components/Button';
import { Column, Row } from '../src/components/Layout';
import { Menu } from '../src/components/Menu';
import { Sheet } from '../src/components/Sheet';
import { space, useIsWide } from '../src/components/theme';
import { usePageNavigation } from '../src/pages/navigation';
import { useDashboardQuery } from '../src/state/reports';
import { useUser } from '../src/state/session';
import { SECTION_OF_PAGE, STAFF_PAGES, STAFF_SECTIONS } from './staffPages';

const SIDEBAR_WIDTH = 216;
const POLL_MS = 60_000;

const SECTIONS = Object.entries(STAFF_SECTIONS).map(([name, icon]) => ({
  name,
  icon,
  label: STAFF_PAGES[/** @type {keyof typeof STAFF_SECTIONS} */ (name)].title,
}));

/** Goes back to the dashboard first, so that a form on the way can ask before it is discarded. @param {string} section */
const openSection =
  (section) => (/** @type {import('@react-navigation/native').NavigationState} */ state) => {
    const routes =
      section === 'Dashboard' ? [state.routes[0]] : [state.routes[0], { name: section }];
    return CommonActions.reset(
      /** @type {Parameters<typeof CommonActions.reset>[0]} */ ({
        ...state,
        routes,
        index: routes.length - 1,
      }),
    );
  };

/** The sections, each with the work that waits in it. @param {{ current?: string, onChoose: (name: string) => void }} props */
function Sections(props) {
  const { data: today } = useDashboardQuery(undefined, {
    pollingInterval: POLL_MS,
    skipPollingIfUnfocused: true,
  });
  /** @type {Record<string, number | undefined>} */
  const waiting = {
    OrderBoard: today?.toPack,
    Inbox: today?.openThreads,
    Moderation: today?.reportedReviews,
  };
  const items = SECTIONS.map((section) => ({ ...section, count: waiting[section.name] }));
  return <Menu label="Staff" items={items} {...props} />;
}

/** In a wide window the sections stand beside the page. @param {LayoutProps} props */
export function StaffSidebarLayout({ state, navigation, children }) {
  const isStaff = useUser()?.isStaff;
  const hasSidebar = useIsWide() && isStaff;
  const page = state.routes[state.index].name;
  return (
    <Row gap="none" align="stretch" fill>
      {hasSidebar && (
        <ScrollView
          style={{ width: SIDEBAR_WIDTH, flexGrow: 0 }}
          contentContainerStyle={{ padding: space.m }}
        >
          <Sections
            current={SECTION_OF_PAGE[page] ?? page}
            onChoose={(name) => navigation.dispatch(openSection(name))}
          />
        </ScrollView>
      )}
      <Column gap="none" fill>
        {children}
      </Column>
    </Row>
  );
}

/** On a phone the sections are in a sheet. */
export function StaffMenuButton() {
  const navigation = usePageNavigation();
  const isStaff = useUser()?.isStaff;
  const [isOpen, setIsOpen] = useState(false);
  if (useIsWide() || !isStaff) return null;

  function choose(/** @type {string} */ name) {
    setIsOpen(false);
    navigation.dispatch(openSection(name));
  }

  return (
    <>
      <IconButton icon="menu" size={26} label="Staff menu" onPress={() => setIsOpen(true)} />
      <Sheet title="Staff" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <Sections onChoose={choose} />
      </Sheet>
    </>
  );
}
