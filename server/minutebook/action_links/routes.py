from flask import Blueprint

from minutebook.action_links.tokens import LINK_PREFIX

blueprint = Blueprint("action_links", __name__, url_prefix=LINK_PREFIX)
