def search(client, query_text, **parameters):
    return client.get("/search", query_string={"q": query_text, **parameters}).json


def list_results(client, query_text, **parameters):
    """Return the items of every page."""
    pages = [search(client, query_text, **parameters)]
    while cursor := pages[-1]["nextCursor"]:
        pages.append(search(client, query_text, cursor=cursor, **parameters))
    return [item for page in pages for item in page["items"]]


def list_snippets(client, query_text, **parameters):
    return [item["snippet"]["text"] for item in search(client, query_text, **parameters)["items"]]


def list_highlights(snippet):
    """Slice the text as JavaScript would."""
    units = snippet["text"].encode("utf-16-le")
    return [
        units[2 * match["start"] : 2 * match["end"]].decode("utf-16-le")
        for match in snippet["matches"]
    ]
