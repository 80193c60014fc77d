# Równanie diofantyczne: rozwiązuje a * x + b * y = c w liczbach całkowitych.
# Wejście: liczba równań, a potem trójki a, b, c, gdzie a > 0 i b > 0.
# Wyjście: x, y, ich kroki i liczba rozwiązań nieujemnych albo BRAK.

# Opisuje pary (x + x_step * t, y - y_step * t), gdzie 0 <= x < x_step.
Solution = Struct.new(:x, :y, :x_step, :y_step)

# Zwraca takie [d, u, v], że d = NWD(a, b) = a * u + b * v.
def extended_euclid(a, b)
  return [a, 1, 0] if b.zero?

  d, u, v = extended_euclid(b, a % b)
  [d, v, u - a / b * v]
end

def solve_diophantine(a, b, c)
  d, u, _v = extended_euclid(a, b)
  return nil unless (c % d).zero?

  x_step = b / d
  # Przy dodatnim dzielniku operator % zawsze daje nieujemną resztę.
  x = u * (c / d) % x_step
  Solution.new(x, (c - a * x) / b, x_step, a / d)
end

def count_nonnegative(solution)
  solution.y.negative? ? 0 : solution.y / solution.y_step + 1
end

def main
  query_count, *numbers = $stdin.read.split.map(&:to_i)
  numbers.each_slice(3).first(query_count).each do |a, b, c|
    solution = solve_diophantine(a, b, c)
    if solution
      puts [*solution, count_nonnegative(solution)].join(' ')
    else
      puts 'BRAK'
    end
  end
end

main if __FILE__ == $PROGRAM_NAME
