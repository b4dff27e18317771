{% macro csrf_field() %}
  <input type="hidden" name="csrf_token" value="{{ get_csrf_token(request) }}" />
{% endmacro %}

{% macro icon(class_name) %}<i class="{{ class_name }}" aria-hidden="true"></i>{% endmacro %}

{% macro status_tag(status) %}
  {% set tones = {"published": "success", "scheduled": "info", "processing": "info", "retired": "warning", "failed": "danger"} %}
  <span class="status-tag tone-{{ tones.get(status, 'neutral') }}">{{ format_choice(status) }}</span>
{% endmacro %}

{% macro local_time(value) %}
  <time class="text-nowrap" datetime="{{ value.isoformat() }}">{{ value.strftime("%d %b %Y, %H:%M %Z") }}</time>
{% endmacro %}

{% macro item_link(view, item) %}
  <a class="item-link" href="{{ url_for('admin:edit', identity=view.identity, pk=item.id) }}">
    {% if item.image_key %}
      <img class="thumbnail thumbnail-{{ view.identity }}" src="{{ build_image_url(item.image_key, 'small') }}" alt="" loading="lazy" />
    {% else %}
      <span class="thumbnail thumbnail-{{ view.identity }}">{{ icon(view.icon) }}</span>
    {% endif %}
    {{ get_item_name(item) }}
  </a>
{% endmacro %}
