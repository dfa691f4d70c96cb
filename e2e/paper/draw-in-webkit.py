"""Loads the picture page in WebKitGTK, runs each of {"html", "scripts"} from standard input, and prints the answers."""

import json
import os
import sys

os.environ.update(NO_AT_BRIDGE="1", WEBKIT_DISABLE_COMPOSITING_MODE="1")

import gi

gi.require_version("Gtk", "3.0")
gi.require_version("WebKit2", "4.1")
from gi.repository import GLib, Gtk, WebKit2

job = json.load(sys.stdin)
asked = [f"await new Promise((postMessage) => {{ window.ReactNativeWebView = {{ postMessage }}; {each} }})" for each in job["scripts"]]


def answer(view, result):
    print(f"[{view.call_async_javascript_function_finish(result).to_string()}]")
    Gtk.main_quit()


def ask(view, event):
    if event == WebKit2.LoadEvent.FINISHED:
        view.call_async_javascript_function(f"return [{', '.join(asked)}].join()", -1, None, None, None, None, answer)


view = WebKit2.WebView(is_ephemeral=True)
view.connect("load-changed", ask)
view.load_html(job["html"])
GLib.timeout_add_seconds(90, Gtk.main_quit)
Gtk.main()
