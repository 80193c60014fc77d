// Macierz rzadka w formacie CSR: budowa, odczyt i mnożenie przez wektor.
// Wejście: n, m, t, potem t trójek i j v, wektor x, q oraz q par i j.
// Wyjście: trzy tablice CSR, iloczyn Ax i odczytane elementy.
program Main;

{$mode objfpc}{$H+}

uses
  Classes;

type
  TNumbers = array of Int64;

  TEntry = record
    Row, Column: Integer;
    Value: Int64;
  end;
  PEntry = ^TEntry;

  // Wiersz i zajmuje indeksy [RowStarts[i], RowStarts[i + 1]).
  TSparseMatrix = record
    RowStarts, Columns, Values: TNumbers;
  end;

function ComparePositions(A, B: Pointer): Integer;
begin
  Result := PEntry(A)^.Row - PEntry(B)^.Row;
  if Result = 0 then
    Result := PEntry(A)^.Column - PEntry(B)^.Column;
end;

function CreateMatrix(RowCount: Integer;
  const Entries: array of TEntry): TSparseMatrix;
var
  Sorted: TFPList;
  First: PEntry;
  Value: Int64;
  ValueCount, K, Row: Integer;
begin
  Result := Default(TSparseMatrix);
  SetLength(Result.RowStarts, RowCount + 1);
  SetLength(Result.Columns, Length(Entries));
  SetLength(Result.Values, Length(Entries));
  // Po sortowaniu wpisy dotyczące tej samej komórki sąsiadują ze sobą.
  Sorted := TFPList.Create;
  for K := 0 to High(Entries) do
    Sorted.Add(@Entries[K]);
  Sorted.Sort(@ComparePositions);
  ValueCount := 0;
  K := 0;
  while K < Sorted.Count do
  begin
    First := Sorted[K];
    Value := 0;
    while (K < Sorted.Count) and (ComparePositions(First, Sorted[K]) = 0) do
    begin
      Inc(Value, PEntry(Sorted[K])^.Value);
      Inc(K);
    end;
    if Value <> 0 then
    begin
      Result.Columns[ValueCount] := First^.Column;
      Result.Values[ValueCount] := Value;
      Inc(ValueCount);
      Inc(Result.RowStarts[First^.Row + 1]);
    end;
  end;
  Sorted.Free;
  SetLength(Result.Columns, ValueCount);
  SetLength(Result.Values, ValueCount);
  // Sumy prefiksowe zamieniają długości wierszy na ich początki.
  for Row := 0 to RowCount - 1 do
    Inc(Result.RowStarts[Row + 1], Result.RowStarts[Row]);
end;

function GetValue(const Matrix: TSparseMatrix; Row, Column: Integer): Int64;
var
  Start, Finish, Middle: Int64;
begin
  Start := Matrix.RowStarts[Row];
  Finish := Matrix.RowStarts[Row + 1];
  while Start < Finish do
  begin
    Middle := (Start + Finish) div 2;
    if Matrix.Columns[Middle] = Column then
      Exit(Matrix.Values[Middle]);
    if Matrix.Columns[Middle] < Column then
      Start := Middle + 1
    else
      Finish := Middle;
  end;
  Result := 0;
end;

function MultiplyVector(const Matrix: TSparseMatrix;
  const X: TNumbers): TNumbers;
var
  Row, K: Integer;
begin
  Result := nil;
  SetLength(Result, Length(Matrix.RowStarts) - 1);
  for Row := 0 to High(Result) do
    for K := Matrix.RowStarts[Row] to Matrix.RowStarts[Row + 1] - 1 do
      Inc(Result[Row], Matrix.Values[K] * X[Matrix.Columns[K]]);
end;

procedure PrintLine(const Numbers: TNumbers);
var
  I: Integer;
begin
  for I := 0 to High(Numbers) do
  begin
    if I > 0 then
      Write(' ');
    Write(Numbers[I]);
  end;
  WriteLn;
end;

var
  Entries: array of TEntry = nil;
  X: TNumbers = nil;
  Matrix: TSparseMatrix;
  RowCount, ColumnCount, EntryCount, QueryCount, Row, Column, I: Integer;
begin
  Read(RowCount, ColumnCount, EntryCount);
  SetLength(Entries, EntryCount);
  for I := 0 to EntryCount - 1 do
    Read(Entries[I].Row, Entries[I].Column, Entries[I].Value);
  SetLength(X, ColumnCount);
  for I := 0 to ColumnCount - 1 do
    Read(X[I]);
  Matrix := CreateMatrix(RowCount, Entries);
  PrintLine(Matrix.RowStarts);
  PrintLine(Matrix.Columns);
  PrintLine(Matrix.Values);
  PrintLine(MultiplyVector(Matrix, X));
  Read(QueryCount);
  for I := 1 to QueryCount do
  begin
    Read(Row, Column);
    WriteLn(GetValue(Matrix, Row, Column));
  end;
end.
