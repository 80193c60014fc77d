// Problem n hetmanów: zlicza ustawienia, przeszukując z nawrotami.
// Wejście: n (co najmniej 1).
// Wyjście: liczba rozwiązań, a pod nią pierwsze z nich albo BRAK.
program Main;

{$mode objfpc}{$H+}

type
  TColumns = array of Integer;

// Zwraca liczbę rozwiązań.
function SolveQueens(N: Integer; out FirstSolution: TColumns): Int64;
var
  Queens: TColumns;
  UsedColumns: array of Boolean;
  // Przekątną wyznacza suma albo różnica współrzędnych pola.
  UsedSums, UsedDifferences: array of Boolean;
  SolutionCount: Int64;

  function IsAttacked(Row, Column: Integer): Boolean;
  begin
    Result := UsedColumns[Column] or UsedSums[Row + Column] or
      UsedDifferences[Row - Column + N - 1];
  end;

  procedure MarkLines(Row, Column: Integer; IsUsed: Boolean);
  begin
    UsedColumns[Column] := IsUsed;
    UsedSums[Row + Column] := IsUsed;
    UsedDifferences[Row - Column + N - 1] := IsUsed;
  end;

  procedure PlaceQueens(Row: Integer);
  var
    Column: Integer;
  begin
    if Row = N then
    begin
      if SolutionCount = 0 then
        FirstSolution := Copy(Queens);
      Inc(SolutionCount);
      Exit;
    end;
    for Column := 0 to N - 1 do
      if not IsAttacked(Row, Column) then
      begin
        Queens[Row] := Column;
        MarkLines(Row, Column, True);
        PlaceQueens(Row + 1);
        // Nawrót: zwalniamy kolumnę i obie przekątne.
        MarkLines(Row, Column, False);
      end;
  end;

begin
  SetLength(Queens, N);
  SetLength(UsedColumns, N);
  SetLength(UsedSums, 2 * N - 1);
  SetLength(UsedDifferences, 2 * N - 1);
  SolutionCount := 0;
  FirstSolution := nil;
  PlaceQueens(0);
  Result := SolutionCount;
end;

var
  N, Row: Integer;
  SolutionCount: Int64;
  FirstSolution: TColumns;
begin
  Read(N);

  SolutionCount := SolveQueens(N, FirstSolution);

  WriteLn(SolutionCount);
  if SolutionCount = 0 then
    WriteLn('BRAK')
  else
  begin
    for Row := 0 to N - 2 do
      Write(FirstSolution[Row], ' ');
    WriteLn(FirstSolution[N - 1]);
  end;
end.
