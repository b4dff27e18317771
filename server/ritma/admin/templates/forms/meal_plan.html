{% extends "form.html" %}
{% block sections %}
  {% call fields.section("Week", "Members cook from this menu from Monday to Sunday. Publish it a few days early, so that they can shop.") %}
    {{ fields.labelled_field(form.week_start, 6) }}
  {% endcall %}
{% endblock %}
{% block wide_sections %}
  {% call fields.section("Meals", "Every day needs breakfast, lunch and dinner. Snacks are optional.") %}
    <div class="table-responsive">
      <table class="meal-grid">
        <tr>
          <td></td>
          {% for field in form.days[0] %}<th scope="col">{{ field.label.text }}</th>{% endfor %}
        </tr>
        {% for day_name, day in zip(day_names, form.days) %}
          <tr>
            <th scope="row">{{ day_name }}</th>
            {% for field in day %}<td>{{ fields.control(field, labels, day_name ~ " " ~ field.short_name) }}</td>{% endfor %}
          </tr>
        {% endfor %}
      </table>
    </div>
  {% endcall %}
{% endblock %}
