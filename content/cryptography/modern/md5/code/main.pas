// MD5: oblicza 128-bitowy skrót wiadomości. Kod służy do nauki.
// Wejście: jeden wiersz, traktowany jako bajty UTF-8.
// Wyjście: skrót zapisany 32 cyframi szesnastkowymi.
program Main;

{$mode objfpc}{$H+}

uses
  SysUtils;

const
  BlockSize = 64;
  StepCount = 64;

type
  TState = array[0..3] of UInt32;
  TWords = array[0..15] of UInt32;
  TConstants = array[0..StepCount - 1] of UInt32;
  TDigest = array[0..15] of Byte;

const
  InitialState: TState = ($67452301, $EFCDAB89, $98BADCFE, $10325476);
  Shifts: array[0..3, 0..3] of Byte = (
    (7, 12, 17, 22), (5, 9, 14, 20), (4, 11, 16, 23), (6, 10, 15, 21));

function CreateConstants: TConstants;
var
  I: Integer;
begin
  for I := 0 to StepCount - 1 do
    Result[I] := Trunc(Abs(Sin(I + 1)) * (Int64(1) shl 32));
end;

function PadMessage(const Message: TBytes): TBytes;
var
  BitCount: Int64;
  BlockCount, I: Integer;
begin
  // Oprócz zer dochodzi 9 bajtów: znacznik końca i długość w bitach.
  BlockCount := (Length(Message) + 9 + BlockSize - 1) div BlockSize;
  Result := Copy(Message);
  SetLength(Result, BlockCount * BlockSize);
  Result[Length(Message)] := $80;
  BitCount := 8 * Int64(Length(Message));
  for I := 0 to 7 do
    Result[Length(Result) - 8 + I] := (BitCount shr (8 * I)) and $FF;
end;

// Składa słowa od najmłodszego bajtu.
function DecodeWords(const Block: TBytes): TWords;
var
  I: Integer;
begin
  Result := Default(TWords);
  for I := BlockSize - 1 downto 0 do
    Result[I div 4] := (Result[I div 4] shl 8) or Block[I];
end;

// Dodajemy modulo 2^32, więc wyłączamy kontrolę przepełnienia.
{$push}{$Q-}{$R-}
procedure CompressBlock(var State: TState; const Block: TBytes;
  const Constants: TConstants);
var
  Words: TWords;
  A, B, C, D, F, Total: UInt32;
  G, I: Integer;
begin
  Words := DecodeWords(Block);
  A := State[0];
  B := State[1];
  C := State[2];
  D := State[3];
  for I := 0 to StepCount - 1 do
  begin
    case I div 16 of
      0: F := (B and C) or (not B and D);
      1: F := (D and B) or (not D and C);
      2: F := B xor C xor D;
      else F := C xor (B or not D);
    end;
    case I div 16 of
      0: G := I;
      1: G := 5 * I + 1;
      2: G := 3 * I + 5;
      else G := 7 * I;
    end;
    Total := A + F + Constants[I] + Words[G mod 16];
    A := D;
    D := C;
    C := B;
    B := B + RolDWord(Total, Shifts[I div 16, I mod 4]);
  end;
  Inc(State[0], A);
  Inc(State[1], B);
  Inc(State[2], C);
  Inc(State[3], D);
end;
{$pop}

function ComputeMd5(const Message: TBytes): TDigest;
var
  Constants: TConstants;
  State: TState;
  Padded: TBytes;
  I: Integer;
begin
  Constants := CreateConstants;
  State := InitialState;
  Padded := PadMessage(Message);
  for I := 0 to Length(Padded) div BlockSize - 1 do
    CompressBlock(State, Copy(Padded, I * BlockSize, BlockSize), Constants);
  for I := 0 to High(Result) do
    Result[I] := (State[I div 4] shr (8 * (I mod 4))) and $FF;
end;

var
  Line: string;
  Value: Byte;
begin
  ReadLn(Line);
  for Value in ComputeMd5(BytesOf(Line)) do
    Write(LowerCase(IntToHex(Value, 2)));
  WriteLn;
end.
