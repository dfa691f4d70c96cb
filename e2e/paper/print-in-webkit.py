"""Prints PDFs through WebKitGTK, from a list of {"html", "path", "width", "height"} (in points) on standard input."""

import json
import os
import sys
from pathlib import Path

os.environ.update(GTK_PRINT_BACKENDS="file", LC_ALL="C.UTF-8", NO_AT_BRIDGE="1", WEBKIT_DISABLE_COMPOSITING_MODE="1")

import gi

gi.require_version("Gtk", "3.0")
gi.require_version("WebKit2", "4.1")
from gi.repository import GLib, Gtk, WebKit2

jobs = json.load(sys.stdin)
failures = []


def fail(reason):
    failures.append(str(reason))
    Gtk.main_quit()


def load_next():
    if jobs:
        view.load_html(jobs[0]["html"])
    else:
        Gtk.main_quit()


def print_page(view, event):
    if event != WebKit2.LoadEvent.FINISHED:
        return
    job = jobs.pop(0)
    setup = Gtk.PageSetup()
    setup.set_paper_size(Gtk.PaperSize.new_custom("paper", "paper", job["width"], job["height"], Gtk.Unit.POINTS))
    for side in ("top", "bottom", "left", "right"):
        getattr(setup, f"set_{side}_margin")(0, Gtk.Unit.POINTS)
    settings = Gtk.PrintSettings()
    settings.set_printer("Print to File")
    settings.set("output-file-format", "pdf")
    settings.set("output-uri", Path(job["path"]).resolve().as_uri())

    view.job = WebKit2.PrintOperation(web_view=view, page_setup=setup, print_settings=settings)
    view.job.connect("failed", lambda _, error: fail(error))
    view.job.connect("finished", lambda _: load_next())
    view.job.print_()


view = WebKit2.WebView(is_ephemeral=True)
view.get_settings().set_enable_javascript(False)
window = Gtk.OffscreenWindow()
window.add(view)
window.show_all()
view.connect("load-changed", print_page)
load_next()
GLib.timeout_add_seconds(90, fail, "WebKit did not finish printing")
Gtk.main()
sys.exit("\n".join(failures) or None)
