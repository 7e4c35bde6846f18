import { usePreventRemove } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import { KeyboardAvoidingView, ScrollView, Text, View } from "react-native";
import Button from "../components/ui/Button";
import TextField from "../components/ui/TextField";
import OverlayPicker from "../components/projects/OverlayPicker";
import Screen from "../components/ui/Screen";
import useFormScroll from "../hooks/ui/useFormScroll";
import useOverlayDraft from "../hooks/projects/useOverlayDraft";
import useExclusiveTask from "../hooks/useExclusiveTask";
import { withErrorDialog, showDialog } from "../stores/messages";
import { createProject, editProject } from "../stores/library/projects";
import { recordOf } from "../stores/library/records";
import { validateDetails } from "../utils/library/projectRules";
import styles from "./ProjectFormScreen.styles";

export default function ProjectFormScreen({ navigation, route }) {
  const [project] = useState(() => recordOf(route.params?.projectId)?.project);
  const initial = { name: project?.name ?? "", note: project?.note ?? "" };
  const [details, setDetails] = useState(initial);
  const [submitCount, setSubmitCount] = useState(0);
  const overlay = useOverlayDraft(project);
  const { draft, trimmed, isImporting, error: importError } = overlay;
  const [saving, start] = useExclusiveTask();
  const scroller = useRef(null);
  const inView = useFormScroll(scroller);
  const isSaved = useRef(false);

  useEffect(() => {
    if (importError) scroller.current.scrollTo({ y: 0 });
  }, [importError]);

  const problems = {
    ...(!draft &&
      !project && {
        overlay: "Choose an old photo from the gallery or files.",
      }),
    ...validateDetails(details),
  };
  const shown = {
    ...(submitCount > 0 && problems),
    ...(importError && {
      overlay: `${importError.title}. ${importError.message}`,
    }),
  };
  const firstShown = ["overlay", "name", "note"].find((field) => shown[field]);
  const errorOf = (field) =>
    shown[field] && (
      <Text
        key={`${field} ${submitCount}`}
        {...(field !== "overlay" && field === firstShown && inView.error)}
        testID={field === firstShown ? "form-error" : undefined}
        role="alert"
        style={styles.error}
      >
        {shown[field]}
      </Text>
    );
  const fieldOf = (field) => ({
    ...inView.field(field),
    value: details[field],
    invalid: Boolean(shown[field]),
    onChangeText: (text) => setDetails((now) => ({ ...now, [field]: text })),
  });

  const isChanged =
    draft !== null ||
    trimmed !== null ||
    details.name !== initial.name ||
    details.note !== initial.note;
  usePreventRemove(isChanged, ({ data }) => {
    const leave = () => navigation.dispatch(data.action);
    if (isSaved.current) leave();
    else if (!saving)
      showDialog({
        title: "Discard your changes?",
        actions: [{ label: "Discard", danger: true, run: leave }],
        dismiss: "Keep editing",
      });
  });

  function save() {
    setSubmitCount(submitCount + 1);
    if (problems.overlay) scroller.current.scrollTo({ y: 0 });
    else if (problems.name || problems.note) inView.revealError();
    else if (!isSaved.current)
      start("save", () =>
        withErrorDialog("The project could not be saved", async () => {
          if (project) await editProject(project.id, details, draft, trimmed);
          const projectId =
            project?.id ?? (await createProject(details, draft, trimmed));
          isSaved.current = true;
          navigation.popTo("Project", { projectId });
        }),
      );
  }

  return (
    <Screen title={project ? "Edit project" : "New project"}>
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        <ScrollView
          ref={scroller}
          {...inView.scroller}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.form}
        >
          <View style={styles.half}>
            {errorOf("overlay")}
            <OverlayPicker {...overlay} isSaving={saving !== null} />
          </View>
          <View style={styles.half} {...inView.group}>
            <TextField
              testID="project-name"
              label="Name"
              placeholder="The chapel, 1936"
              returnKeyType="done"
              {...fieldOf("name")}
            />
            {errorOf("name")}
            <TextField label="Note (optional)" multiline {...fieldOf("note")} />
            {errorOf("note")}
          </View>
        </ScrollView>
        <View style={styles.footer}>
          <Button
            testID="save-project"
            kind="primary"
            label="Save"
            busy={saving !== null}
            disabled={isImporting}
            onPress={save}
          />
        </View>
      </KeyboardAvoidingView>
    </Screen>
  );
}
