import { useErrorMessage } from '../../hooks';
import { useAppDispatch, useAppSelector } from '../../store';
import {
	type DraftDocument,
	type LocalDraft,
	type LocalProblem,
	selectLocalDraft,
} from '../../store/drafts-slice';
import { findById } from './draft-document';
import { type DocumentRecipe, editDraft } from './draft-edits';

export interface DraftEditor extends LocalDraft {
	edit: (recipe: DocumentRecipe) => void;
	/** Edits the item `id` of the list that `getItems` picks from the document. */
	editItem: <Item extends { id: string }>(
		getItems: (document: DraftDocument) => Item[],
		id: string,
		recipe: (item: Item) => unknown,
	) => void;
	/** Returns the text of the problem in one field of the election or of one of its items. */
	getFieldError: (subjectId: string, field: LocalProblem['field']) => string | undefined;
	/** Returns the text of the first problem in any of these items. */
	getFirstError: (subjects: { id: string }[]) => string | undefined;
}

/** Returns undefined while this phone holds no copy of the draft. */
export function useDraftEditor(electionId: string): DraftEditor | undefined {
	const dispatch = useAppDispatch();
	const getErrorMessage = useErrorMessage();
	const local = useAppSelector((state) => selectLocalDraft(state, electionId));
	if (!local) {
		return undefined;
	}
	const edit = (recipe: DocumentRecipe): void => dispatch(editDraft(electionId, recipe));
	const findMessage = (predicate: (problem: LocalProblem) => boolean): string | undefined => {
		const problem = local.problems.find(predicate);
		return problem && getErrorMessage(problem);
	};
	return {
		...local,
		edit,
		editItem: (getItems, id, recipe) =>
			edit((document) => {
				const item = findById(getItems(document), id);
				return item && recipe(item);
			}),
		getFieldError: (subjectId, field) =>
			findMessage((problem) => problem.subjectId === subjectId && problem.field === field),
		getFirstError: (subjects) =>
			findMessage((problem) => subjects.some(({ id }) => id === problem.subjectId)),
	};
}
