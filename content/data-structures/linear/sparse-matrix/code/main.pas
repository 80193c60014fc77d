// Macierz rzadka w formacie CSR: budowa, odczyt, zapis i mnożenie przez wektor.
// Wejście: n, m, t, t trójek i j v, u, u przypisań, wektor x, q oraz q par i j.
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
  Sorted := TFPList.Create;
  for K := 0 to High(Entries) do
    Sorted.Add(@Entries[K]);
  // Tasujemy, bo dla dwóch sklejonych ciągów rosnących Sort jest kwadratowe.
  for K := 1 to High(Entries) do
    Sorted.Exchange(K, Random(K + 1));
  // Po sortowaniu wpisy dotyczące tej samej komórki sąsiadują ze sobą.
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

// Zwraca indeks, pod którym element leży albo powinien zostać wstawiony.
function FindIndex(const Matrix: TSparseMatrix; Row, Column: Integer): Int64;
var
  Start, Finish, Middle: Int64;
begin
  Start := Matrix.RowStarts[Row];
  Finish := Matrix.RowStarts[Row + 1];
  while Start < Finish do
  begin
    Middle := (Start + Finish) div 2;
    if Matrix.Columns[Middle] < Column then
      Start := Middle + 1
    else
      Finish := Middle;
  end;
  Result := Start;
end;

function GetValue(const Matrix: TSparseMatrix; Row, Column: Integer): Int64;
var
  K: Int64;
begin
  K := FindIndex(Matrix, Row, Column);
  if (K < Matrix.RowStarts[Row + 1]) and (Matrix.Columns[K] = Column) then
    Result := Matrix.Values[K]
  else
    Result := 0;
end;

procedure ShiftRowsAfter(var Matrix: TSparseMatrix; Row, Offset: Integer);
var
  I: Integer;
begin
  for I := Row + 1 to High(Matrix.RowStarts) do
    Inc(Matrix.RowStarts[I], Offset);
end;

// Wpisanie zera usuwa element z tablic.
procedure SetValue(var Matrix: TSparseMatrix; Row, Column: Integer;
  Value: Int64);
var
  K: Int64;
  IsStored: Boolean;
begin
  K := FindIndex(Matrix, Row, Column);
  IsStored := GetValue(Matrix, Row, Column) <> 0;
  if IsStored and (Value <> 0) then
    Matrix.Values[K] := Value
  else if IsStored then
  begin
    Delete(Matrix.Columns, K, 1);
    Delete(Matrix.Values, K, 1);
    ShiftRowsAfter(Matrix, Row, -1);
  end
  else if Value <> 0 then
  begin
    Insert(Int64(Column), Matrix.Columns, K);
    Insert(Value, Matrix.Values, K);
    ShiftRowsAfter(Matrix, Row, 1);
  end;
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
  RowCount, ColumnCount, EntryCount, UpdateCount, QueryCount: Integer;
  Row, Column, I: Integer;
  Value: Int64;
begin
  Read(RowCount, ColumnCount, EntryCount);
  SetLength(Entries, EntryCount);
  for I := 0 to EntryCount - 1 do
    Read(Entries[I].Row, Entries[I].Column, Entries[I].Value);
  Matrix := CreateMatrix(RowCount, Entries);
  Read(UpdateCount);
  for I := 1 to UpdateCount do
  begin
    Read(Row, Column, Value);
    SetValue(Matrix, Row, Column, Value);
  end;
  SetLength(X, ColumnCount);
  for I := 0 to ColumnCount - 1 do
    Read(X[I]);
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
