// Algorytm żółwia i zająca: cykl w ciągu x, f(x), f(f(x)), ...
// Wejście: pierwszy wyraz oraz c i m ze wzoru f(x) = (x * x + c) mod m.
// Wyjście: długość ogona i długość cyklu.
program Main;

{$mode objfpc}{$H+}

type
  TGenerator = record
    Increment, Modulus: Int64;
  end;

  TCycle = record
    TailLength, CycleLength: Int64;
  end;

// Funkcja f. Kwadrat liczby bliskiej miliarda wymaga 64 bitów.
function GetNext(const Generator: TGenerator; X: Int64): Int64;
begin
  Result := (X * X + Generator.Increment) mod Generator.Modulus;
end;

function FindCycle(const Generator: TGenerator; Start: Int64): TCycle;
var
  Tortoise, Hare: Int64;
begin
  Tortoise := Start;
  Hare := Start;
  repeat
    Tortoise := GetNext(Generator, Tortoise);
    Hare := GetNext(Generator, GetNext(Generator, Hare));
  until Tortoise = Hare;

  // Zając wyprzedza start o pełne okrążenia, więc w równym tempie
  // obaj dotrą do początku cyklu jednocześnie.
  Tortoise := Start;
  Result.TailLength := 0;
  while Tortoise <> Hare do
  begin
    Tortoise := GetNext(Generator, Tortoise);
    Hare := GetNext(Generator, Hare);
    Inc(Result.TailLength);
  end;

  // Żółw stoi, a zając mierzy jedno okrążenie.
  Result.CycleLength := 0;
  repeat
    Hare := GetNext(Generator, Hare);
    Inc(Result.CycleLength);
  until Tortoise = Hare;
end;

var
  Start: Int64;
  Generator: TGenerator;
  Cycle: TCycle;
begin
  Read(Start, Generator.Increment, Generator.Modulus);

  Cycle := FindCycle(Generator, Start);

  WriteLn(Cycle.TailLength, ' ', Cycle.CycleLength);
end.
