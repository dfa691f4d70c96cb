"""Loads the camera page in WebKitGTK as an iPhone does, and sends it each command in turn.

Reads {"html", "commands"} from standard input, and prints the page's answers.
"""

import json
import os
import sys

os.environ.update(NO_AT_BRIDGE="1", WEBKIT_DISABLE_COMPOSITING_MODE="1")

import gi

gi.require_version("Gtk", "3.0")
gi.require_version("WebKit2", "4.1")
from gi.repository import GLib, Gtk, WebKit2

BRIDGE = "window.ReactNativeWebView = { postMessage: (json) => webkit.messageHandlers.app.postMessage(json) }"
job = json.load(sys.stdin)
answers = []


def hear(_, message):
    event = json.loads(message.get_js_value().to_string())
    if event["type"] == "readingPhoto":
        return
    if event["type"] != "ready":
        answers.append(event)
    if event["type"] == "broken" or not job["commands"]:
        return Gtk.main_quit()
    view.evaluate_javascript(f"cameraPage.send({json.dumps(job['commands'].pop(0))}); true", -1)


view = WebKit2.WebView(is_ephemeral=True)
content = view.get_user_content_manager()
content.connect("script-message-received::app", hear)
content.register_script_message_handler("app")
content.add_script(
    WebKit2.UserScript(BRIDGE, WebKit2.UserContentInjectedFrames.TOP_FRAME, WebKit2.UserScriptInjectionTime.START)
)
window = Gtk.OffscreenWindow()
window.add(view)
window.show_all()
view.load_html(job["html"], "https://localhost/")
GLib.timeout_add_seconds(240, Gtk.main_quit)
Gtk.main()
print(json.dumps(answers))
