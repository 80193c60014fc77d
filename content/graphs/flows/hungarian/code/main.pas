// Metoda węgierska: najtańszy przydział różnych kolumn do wierszy tabeli.
// Wejście: n i m (n <= m), a potem n wierszy po m kosztów.
// Wyjście: najmniejszy koszt, a pod nim kolumny kolejnych wierszy.
program Main;

{$mode objfpc}{$H+}

const
  None = -1;

type
  TMatrix = array of array of Int64;
  TIndexes = array of Integer;
  TColumn = record
    Potential: Int64;
    // Zapas: najmniejszy koszt zredukowany w odwiedzonych wierszach.
    Slack: Int64;
    PreviousRow: Integer; // Wiersz, z którego pochodzi zapas.
    MatchedRow: Integer;
    Visited: Boolean;
  end;

// Zwraca kolumnę przydzieloną każdemu wierszowi.
function Hungarian(const Costs: TMatrix): TIndexes;
var
  RowPotentials: array of Int64;
  Columns: array of TColumn;
  ColumnOfRow: TIndexes;

  // Uwzględnia w zapasach nowy wiersz. Zwraca kolumnę o najmniejszym zapasie.
  function RelaxRow(Row: Integer): Integer;
  var
    J: Integer;
    ReducedCost: Int64;
  begin
    Result := None;
    for J := 0 to High(Columns) do
    begin
      if Columns[J].Visited then
        Continue;
      ReducedCost := Costs[Row, J] - RowPotentials[Row] - Columns[J].Potential;
      if ReducedCost < Columns[J].Slack then
      begin
        Columns[J].Slack := ReducedCost;
        Columns[J].PreviousRow := Row;
      end;
      if (Result = None) or (Columns[J].Slack < Columns[Result].Slack) then
        Result := J;
    end;
  end;

  // Zmiana potencjałów tworzy nowe zero i zachowuje zera w parach.
  procedure ShiftPotentials(StartRow: Integer; Delta: Int64);
  var
    J: Integer;
  begin
    Inc(RowPotentials[StartRow], Delta);
    for J := 0 to High(Columns) do
      if Columns[J].Visited then
      begin
        Inc(RowPotentials[Columns[J].MatchedRow], Delta);
        Dec(Columns[J].Potential, Delta);
      end
      else
        Dec(Columns[J].Slack, Delta);
  end;

  function FindFreeColumn(StartRow: Integer): Integer;
  var
    Row, J: Integer;
  begin
    for J := 0 to High(Columns) do
    begin
      Columns[J].Slack := High(Int64);
      Columns[J].Visited := False;
    end;
    Row := StartRow;
    repeat
      Result := RelaxRow(Row);
      ShiftPotentials(StartRow, Columns[Result].Slack);
      Columns[Result].Visited := True;
      Row := Columns[Result].MatchedRow;
    until Row = None;
  end;

  // Wiersze ze ścieżki biorą nowe kolumny i zwalniają dotychczasowe.
  procedure AugmentMatching(Column: Integer);
  var
    Row, ReleasedColumn: Integer;
  begin
    while Column <> None do
    begin
      Row := Columns[Column].PreviousRow;
      ReleasedColumn := ColumnOfRow[Row];
      ColumnOfRow[Row] := Column;
      Columns[Column].MatchedRow := Row;
      Column := ReleasedColumn;
    end;
  end;

var
  I, J: Integer;
begin
  if Length(Costs) = 0 then
    Exit(nil);
  SetLength(RowPotentials, Length(Costs));
  SetLength(ColumnOfRow, Length(Costs));
  SetLength(Columns, Length(Costs[0]));
  for J := 0 to High(Columns) do
    Columns[J].MatchedRow := None;
  for I := 0 to High(Costs) do
  begin
    ColumnOfRow[I] := None;
    AugmentMatching(FindFreeColumn(I));
  end;
  Result := ColumnOfRow;
end;

var
  Costs: TMatrix;
  Assignment: TIndexes;
  TotalCost: Int64;
  N, M, I, J: Integer;
begin
  Read(N, M);
  SetLength(Costs, N, M);
  for I := 0 to N - 1 do
    for J := 0 to M - 1 do
      Read(Costs[I, J]);

  Assignment := Hungarian(Costs);

  TotalCost := 0;
  for I := 0 to N - 1 do
    Inc(TotalCost, Costs[I, Assignment[I]]);
  WriteLn(TotalCost);
  for I := 0 to N - 1 do
  begin
    if I > 0 then
      Write(' ');
    Write(Assignment[I]);
  end;
  WriteLn;
end.
