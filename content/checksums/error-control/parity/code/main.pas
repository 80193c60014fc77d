// Bit parzystości: zabezpiecza i sprawdza wiersze oraz kolumny bloku bitów.
// Wejście: r, potem r słów danych i r + 1 wierszy odebranego bloku.
// Wyjście: blok do wysłania, potem nieparzyste wiersze i kolumny odebranego.
program Main;

{$mode objfpc}{$H+}

uses
  SysUtils;

type
  TBlock = array of string;
  TIndexes = array of Integer;

function ComputeParity(const Bits: string): Integer;
var
  Bit: Char;
begin
  Result := 0;
  // Każda jedynka odwraca wynik, a zero go nie zmienia.
  for Bit in Bits do
    Result := Result xor (Ord(Bit) - Ord('0'));
end;

function GetColumns(const Rows: TBlock): TBlock;
var
  Row: string;
  J: Integer;
begin
  Result := nil;
  SetLength(Result, Length(Rows[0]));
  for Row in Rows do
    for J := 0 to High(Result) do
      Result[J] := Result[J] + Row[J + 1];
end;

function EncodeBlock(const Words: TBlock): TBlock;
var
  Column, ParityRow: string;
  I: Integer;
begin
  Result := Copy(Words);
  for I := 0 to High(Words) do
    Result[I] := Words[I] + IntToStr(ComputeParity(Words[I]));
  // Ostatni wiersz obejmuje też kolumnę dopisanych bitów.
  ParityRow := '';
  for Column in GetColumns(Result) do
    ParityRow := ParityRow + IntToStr(ComputeParity(Column));
  Insert(ParityRow, Result, Length(Result));
end;

function FindOddIndexes(const Words: TBlock): TIndexes;
var
  I: Integer;
begin
  Result := nil;
  for I := 0 to High(Words) do
    if ComputeParity(Words[I]) = 1 then
      Insert(I, Result, Length(Result));
end;

function ReadBlock(RowCount: Integer): TBlock;
var
  I: Integer;
begin
  Result := nil;
  SetLength(Result, RowCount);
  for I := 0 to RowCount - 1 do
    ReadLn(Result[I]);
end;

procedure PrintIndexes(const Indexes: TIndexes);
var
  I: Integer;
begin
  if Length(Indexes) = 0 then
    Write('BRAK')
  else
    Write(Indexes[0]);
  for I := 1 to High(Indexes) do
    Write(' ', Indexes[I]);
  WriteLn;
end;

var
  WordCount: Integer;
  Row: string;
  Received: TBlock;
begin
  ReadLn(WordCount);
  for Row in EncodeBlock(ReadBlock(WordCount)) do
    WriteLn(Row);
  Received := ReadBlock(WordCount + 1);
  PrintIndexes(FindOddIndexes(Received));
  PrintIndexes(FindOddIndexes(GetColumns(Received)));
end.
