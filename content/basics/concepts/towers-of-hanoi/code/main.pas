// Wieże Hanoi: przenosi wieżę ze słupka A na C w najmniejszej liczbie ruchów.
// Wejście: liczba krążków n.
// Wyjście: ruchy (krążek, skąd, dokąd), a na końcu ich liczba.
program Main;

{$mode objfpc}{$H+}

type
  TMoveHandler = procedure(Disk: Integer; Source, Target: Char);

// Przekazuje kolejne ruchy do OnMove i zwraca ich liczbę.
function SolveHanoi(N: Integer; Source, Target, Auxiliary: Char;
  OnMove: TMoveHandler): Int64;
var
  Before, After: Int64;
begin
  if N = 0 then
    Exit(0);
  Before := SolveHanoi(N - 1, Source, Auxiliary, Target, OnMove);
  // Mniejsze krążki leżą na słupku pomocniczym, więc ruch jest dozwolony.
  OnMove(N, Source, Target);
  After := SolveHanoi(N - 1, Auxiliary, Target, Source, OnMove);
  Result := Before + 1 + After;
end;

procedure PrintMove(Disk: Integer; Source, Target: Char);
begin
  WriteLn(Disk, ' ', Source, ' ', Target);
end;

var
  N: Integer;
  MoveCount: Int64;
begin
  Read(N);
  MoveCount := SolveHanoi(N, 'A', 'C', 'B', @PrintMove);
  WriteLn(MoveCount);
end.
