import app.taival.wearlink.RequestDispatcher

fun runRequestDispatcherTests() {
    runTest("replies with the appNotRunning fixture while JS is not listening") {
        val replies = mutableListOf<String>()
        RequestDispatcher.listener = null

        RequestDispatcher.dispatchRequest("watch-1", "stop") { replies.add(it) }

        assertEquals(listOf(APP_NOT_RUNNING_JSON), replies)
    }

    runTest("leaves the reply to JS while it is listening") {
        val requests = mutableListOf<Pair<String, String>>()
        RequestDispatcher.listener = { nodeId, json -> requests.add(nodeId to json) }

        RequestDispatcher.dispatchRequest("watch-1", "stop") { error("sendReply was called with $it") }

        assertEquals(listOf("watch-1" to "stop"), requests)
    }
}
