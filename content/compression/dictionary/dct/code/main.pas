// Transformata kosinusowa: koduje i dekoduje bloki obrazu tak jak JPEG.
// Wejście: jakość od 1 do 100, a potem obraz PGM (P2) o jasnościach do 255.
// Wyjście: wiersz współczynników na każdy blok i odtworzony obraz PGM.
program Main;

{$mode objfpc}{$H+}

uses
  Math, SysUtils;

const
  Size = 8;
  LevelShift = 128;

type
  TIndex = 0..Size - 1;
  TBlock = array[TIndex, TIndex] of Double;
  TIntegers = array of Integer;
  TImage = array of TIntegers;
  TCell = record
    U, V: TIndex;
  end;

const
  BaseSteps: array[TIndex, TIndex] of Integer = (
    (16, 11, 10, 16, 24, 40, 51, 61),
    (12, 12, 14, 19, 26, 58, 60, 55),
    (14, 13, 16, 24, 40, 57, 69, 56),
    (14, 17, 22, 29, 51, 87, 80, 62),
    (18, 22, 37, 56, 68, 109, 103, 77),
    (24, 35, 55, 64, 81, 104, 113, 92),
    (49, 64, 78, 87, 103, 121, 120, 101),
    (72, 92, 95, 98, 112, 100, 103, 99));

var
  Basis: TBlock;
  Zigzag: array[0..Size * Size - 1] of TCell;

// Trzeba ją wywołać raz, przed pierwszą transformatą.
procedure InitializeTables;
var
  K, J, Diagonal, I, U, Count: Integer;
  Scale: Double;
begin
  for K in TIndex do
  begin
    Scale := Sqrt(IfThen(K = 0, 1, 2) / Size);
    for J in TIndex do
      Basis[K, J] := Scale * Cos((2 * J + 1) * K * Pi / (2 * Size));
  end;
  // Nieparzyste przekątne biegną w dół, a parzyste w górę.
  Count := 0;
  for Diagonal := 0 to 2 * Size - 2 do
    for I := Max(0, Diagonal - Size + 1) to Min(Diagonal, Size - 1) do
    begin
      U := IfThen(Odd(Diagonal), I, Diagonal - I);
      Zigzag[Count].U := U;
      Zigzag[Count].V := Diagonal - U;
      Inc(Count);
    end;
end;

// Wynik jest transponowany, więc drugie wywołanie przekształci kolumny.
function TransformRows(const Block: TBlock; Inverse: Boolean): TBlock;
var
  Row, K, J: TIndex;
  Total: Double;
begin
  for Row in TIndex do
    for K in TIndex do
    begin
      Total := 0;
      for J in TIndex do
        if Inverse then
          Total := Total + Basis[J, K] * Block[Row, J]
        else
          Total := Total + Basis[K, J] * Block[Row, J];
      Result[K, Row] := Total;
    end;
end;

function Dct(const Block: TBlock; Inverse: Boolean): TBlock;
begin
  Result := TransformRows(TransformRows(Block, Inverse), Inverse);
end;

// Margines 1e-9 zaokrągla w górę także połówki obliczone z niedomiarem.
function RoundHalfUp(Value: Double): Integer;
begin
  Result := Floor(Value + 0.5 + 1e-9);
end;

function ComputeStep(Cell: TCell; Quality: Integer): Integer;
var
  Percent, Step: Integer;
begin
  if Quality < 50 then
    Percent := 5000 div Quality
  else
    Percent := 200 - 2 * Quality;
  Step := (BaseSteps[Cell.U, Cell.V] * Percent + 50) div 100;
  Result := EnsureRange(Step, 1, 255);
end;

function EncodeBlock(const Image: TImage;
  Top, Left, Quality: Integer): TIntegers;
var
  Block, F: TBlock;
  Row: TIntegers;
  Cell: TCell;
  Y, X, I, CodeLength: Integer;
begin
  // Poza obrazem powtarzamy skrajne piksele.
  for Y in TIndex do
  begin
    Row := Image[Min(Top + Y, High(Image))];
    for X in TIndex do
      Block[Y, X] := Row[Min(Left + X, High(Row))] - LevelShift;
  end;
  F := Dct(Block, False);
  Result := nil;
  SetLength(Result, Length(Zigzag));
  CodeLength := 1;
  for I := 0 to High(Zigzag) do
  begin
    Cell := Zigzag[I];
    Result[I] := RoundHalfUp(F[Cell.U, Cell.V] / ComputeStep(Cell, Quality));
    if Result[I] <> 0 then
      CodeLength := I + 1;
  end;
  SetLength(Result, CodeLength);
end;

procedure DecodeBlock(const Code: TIntegers; var Image: TImage;
  Top, Left, Quality: Integer);
var
  Block, F: TBlock;
  Y, X, I, Pixel: Integer;
begin
  F := Default(TBlock);
  for I := 0 to High(Code) do
    F[Zigzag[I].U, Zigzag[I].V] := Code[I] * ComputeStep(Zigzag[I], Quality);
  Block := Dct(F, True);
  for Y := 0 to Min(Size - 1, High(Image) - Top) do
    for X := 0 to Min(Size - 1, High(Image[0]) - Left) do
    begin
      Pixel := RoundHalfUp(Block[Y, X] + LevelShift);
      Image[Top + Y, Left + X] := EnsureRange(Pixel, 0, 255);
    end;
end;

function ReadToken: string;
const
  Separators = [#9..#13, ' ', '#'];
var
  Character: Char;
begin
  Result := '';
  while not Eof do
  begin
    Read(Character);
    // Komentarz w pliku PGM trwa od znaku # do końca wiersza.
    if Character = '#' then
      ReadLn;
    if not (Character in Separators) then
      Result := Result + Character
    else if Result <> '' then
      Exit;
  end;
end;

function ReadImage: TImage;
var
  Width, Height, Y, X: Integer;
begin
  ReadToken; // Pomijamy napis P2.
  Width := StrToInt(ReadToken);
  Height := StrToInt(ReadToken);
  ReadToken; // Największa jasność to zawsze 255.
  Result := nil;
  SetLength(Result, Height, Width);
  for Y := 0 to Height - 1 do
    for X := 0 to Width - 1 do
      Result[Y, X] := StrToInt(ReadToken);
end;

procedure PrintValues(const Values: TIntegers);
var
  I: Integer;
begin
  for I := 0 to High(Values) - 1 do
    Write(Values[I], ' ');
  WriteLn(Values[High(Values)]);
end;

var
  Image, Decoded: TImage;
  Code, Row: TIntegers;
  Quality, Width, Height, I, J: Integer;
begin
  InitializeTables;
  Quality := StrToInt(ReadToken);
  Image := ReadImage;
  Height := Length(Image);
  Width := Length(Image[0]);
  SetLength(Decoded, Height, Width);
  for I := 0 to (Height - 1) div Size do
    for J := 0 to (Width - 1) div Size do
    begin
      Code := EncodeBlock(Image, I * Size, J * Size, Quality);
      PrintValues(Code);
      DecodeBlock(Code, Decoded, I * Size, J * Size, Quality);
    end;
  WriteLn('P2');
  WriteLn(Width, ' ', Height);
  WriteLn(255);
  for Row in Decoded do
    PrintValues(Row);
end.
