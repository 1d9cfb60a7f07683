import { Component } from "react";
import ErrorView from "./ErrorView";
import Screen from "./Screen";

export default class ErrorBoundary extends Component {
	state = { error: null };

	static getDerivedStateFromError(error) {
		return { error };
	}

	render() {
		const { error } = this.state;
		if (!error) return this.props.children;
		return (
			<Screen>
				<ErrorView error={error} onRetry={() => this.setState({ error: null })} />
			</Screen>
		);
	}
}
