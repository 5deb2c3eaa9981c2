<input type="hidden" name="csrfToken" value="{{ request.state.csrf_token }}">
