# Ścieżka krytyczna: najkrótszy czas projektu złożonego z zależnych zadań.
# Wejście: n i m, czasy n zadań, a potem m par u v (v czeka na koniec u).
# Wyjście: czas, najwcześniejsze starty, zapasy i ścieżka albo BRAK (cykl).

Schedule = Struct.new(:total_time, :earliest, :slacks, :path)

# graph[u] to następniki zadania u. Zwraca nil, gdy zależności tworzą cykl.
def find_critical_path(graph, durations)
  order = sort_topologically(graph)
  return nil if order.size < graph.size

  # W przód: zadanie czeka na ostatni ze swoich poprzedników.
  earliest = Array.new(graph.size, 0)
  total_time = 0
  order.each do |u|
    finish = earliest[u] + durations[u]
    total_time = [total_time, finish].max
    graph[u].each { |v| earliest[v] = [earliest[v], finish].max }
  end

  # Wstecz: zadanie musi zdążyć przed najpilniejszym następnikiem.
  latest = Array.new(graph.size)
  next_task = Array.new(graph.size)
  order.reverse_each do |u|
    deadline = total_time
    graph[u].each do |v|
      next unless latest[v] < deadline

      deadline = latest[v]
      next_task[u] = v
    end
    latest[u] = deadline - durations[u]
  end

  # Ścieżkę otwiera zadanie, które musi ruszyć w chwili 0.
  path = [latest.index(0)]
  path << next_task[path.last] while next_task[path.last]
  slacks = graph.each_index.map { |v| latest[v] - earliest[v] }
  Schedule.new(total_time, earliest, slacks, path)
end

# Gdy graf ma cykl, wynik nie zawiera wszystkich wierzchołków.
def sort_topologically(graph)
  in_degrees = Array.new(graph.size, 0)
  graph.flatten.each { |v| in_degrees[v] += 1 }
  queue = graph.each_index.select { |v| in_degrees[v].zero? }
  order = []
  while (u = queue.shift)
    order << u
    graph[u].each do |v|
      in_degrees[v] -= 1
      queue << v if in_degrees[v].zero?
    end
  end
  order
end

def main
  n, m, *numbers = $stdin.read.split.map(&:to_i)
  durations = numbers.shift(n)
  graph = Array.new(n) { [] }
  numbers.first(2 * m).each_slice(2) { |u, v| graph[u] << v }

  schedule = find_critical_path(graph, durations)

  if schedule
    puts schedule.total_time
    puts schedule.earliest.join(" ")
    puts schedule.slacks.join(" ")
    puts schedule.path.join(" ")
  else
    puts "BRAK"
  end
end

main if __FILE__ == $PROGRAM_NAME
