# Programowanie dynamiczne na maskach bitowych: najtańszy przydział zadań.
# Wejście: n (najwyżej 20), a potem koszty n zadań dla każdej z n osób.
# Wyjście: najmniejszy łączny koszt, a pod nim zadania kolejnych osób.

# Zwraca najmniejszy koszt i zadania kolejnych osób.
def assign_tasks(costs)
  full_mask = (1 << costs.size) - 1
  best_costs = Array.new(full_mask + 1, Float::INFINITY)
  last_tasks = Array.new(full_mask + 1)
  best_costs[0] = 0
  (1..full_mask).each do |mask|
    # Zadania z maski dostało tyle pierwszych osób, ile ma ona jedynek.
    person = mask.to_s(2).count('1') - 1
    costs[person].each_with_index do |task_cost, task|
      bit = 1 << task
      next if mask.nobits?(bit)

      cost = best_costs[mask ^ bit] + task_cost
      if cost < best_costs[mask]
        best_costs[mask] = cost
        last_tasks[mask] = task
      end
    end
  end

  # Cofamy zapamiętane wybory, od ostatniej osoby do pierwszej.
  tasks = []
  remaining = full_mask
  until remaining.zero?
    tasks.unshift(last_tasks[remaining])
    remaining ^= 1 << last_tasks[remaining]
  end
  [best_costs[full_mask], tasks]
end

def main
  n, *numbers = $stdin.read.split.map(&:to_i)
  costs = Array.new(n) { numbers.shift(n) }
  cost, tasks = assign_tasks(costs)
  puts cost
  puts tasks.join(' ')
end

main if __FILE__ == $PROGRAM_NAME
