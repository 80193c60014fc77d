# Wyszukiwanie ternarne: minimum funkcji na przykładzie trasy ratownika.
# Wejście: odległości na lądzie, w wodzie i wzdłuż brzegu, dwie prędkości.
# Wyjście: najlepsze miejsce wejścia do wody i czas dotarcia do celu.

# Stała liczba iteracji kończy pętlę niezależnie od zaokrągleń.
ITERATION_COUNT = 100

def ternary_search(left, right)
  ITERATION_COUNT.times do
    p = left + ((right - left) / 3.0)
    q = right - ((right - left) / 3.0)
    # Minimum nie leży za punktem o większej wartości.
    if yield(p) < yield(q)
      right = q
    else
      left = p
    end
  end
  (left + right) / 2.0
end

def main
  land, water, shore, run_speed, swim_speed = $stdin.read.split.map(&:to_f)
  compute_time = lambda do |x|
    run_time = Math.hypot(land, x) / run_speed
    swim_time = Math.hypot(water, shore - x) / swim_speed
    run_time + swim_time
  end
  best_x = ternary_search(0.0, shore, &compute_time)
  puts format("%.2f %.2f", best_x, compute_time.call(best_x))
end

main if __FILE__ == $PROGRAM_NAME
