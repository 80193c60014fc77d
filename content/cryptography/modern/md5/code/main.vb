' MD5: oblicza 128-bitowy skrót wiadomości. Kod służy do nauki.
' Wejście: jeden wiersz, traktowany jako bajty UTF-8.
' Wyjście: skrót zapisany 32 cyframi szesnastkowymi.
Option Strict On

Imports System
Imports System.Numerics
Imports System.Text

Module Program
    Const BlockSize As Integer = 64
    Const StepCount As Integer = 64

    ReadOnly Shifts As Integer(,) = {
        {7, 12, 17, 22}, {5, 9, 14, 20}, {4, 11, 16, 23}, {6, 10, 15, 21}}
    ReadOnly Constants As UInteger() = CreateConstants()

    Function CreateConstants() As UInteger()
        Dim values(StepCount - 1) As UInteger
        For i As Integer = 0 To StepCount - 1
            values(i) = CUInt(Math.Floor(2 ^ 32 * Math.Abs(Math.Sin(i + 1))))
        Next
        Return values
    End Function

    ' Przepełnienie zgłosiłoby wyjątek, więc sumy liczymy na 64 bitach.
    Function TruncateToWord(value As Long) As UInteger
        Return CUInt(value And &HFFFFFFFFL)
    End Function

    Function PadMessage(message As Byte()) As Byte()
        ' Oprócz zer dochodzi 9 bajtów: znacznik końca i długość w bitach.
        Dim minimumSize As Integer = message.Length + 9
        Dim blockCount As Integer = (minimumSize + BlockSize - 1) \ BlockSize
        Dim padded(blockCount * BlockSize - 1) As Byte
        message.CopyTo(padded, 0)
        padded(message.Length) = &H80
        Dim bitCount As Long = 8L * message.Length
        For i As Integer = 0 To 7
            padded(padded.Length - 8 + i) = CByte((bitCount >> (8 * i)) And 255)
        Next
        Return padded
    End Function

    Sub CompressBlock(state As UInteger(), padded As Byte(), offset As Integer)
        ' Słowa składamy od najmłodszego bajtu.
        Dim words(15) As UInteger
        For i As Integer = 0 To BlockSize - 1
            words(i \ 4) += CUInt(padded(offset + i)) << (8 * (i Mod 4))
        Next
        Dim a As UInteger = state(0)
        Dim b As UInteger = state(1)
        Dim c As UInteger = state(2)
        Dim d As UInteger = state(3)
        For i As Integer = 0 To StepCount - 1
            Dim f As UInteger
            Dim g As Integer
            Select Case i \ 16
                Case 0
                    f = (b And c) Or (Not b And d)
                    g = i
                Case 1
                    f = (d And b) Or (Not d And c)
                    g = 5 * i + 1
                Case 2
                    f = b Xor c Xor d
                    g = 3 * i + 5
                Case Else
                    f = c Xor (b Or Not d)
                    g = 7 * i
            End Select
            Dim total As UInteger =
                TruncateToWord(CLng(a) + f + Constants(i) + words(g Mod 16))
            Dim shift As Integer = Shifts(i \ 16, i Mod 4)
            a = d
            d = c
            c = b
            b = TruncateToWord(CLng(b) + BitOperations.RotateLeft(total, shift))
        Next
        Dim variables As Long() = {a, b, c, d}
        For i As Integer = 0 To state.Length - 1
            state(i) = TruncateToWord(state(i) + variables(i))
        Next
    End Sub

    Function ComputeMd5(message As Byte()) As Byte()
        Dim state As UInteger() = {
            &H67452301UI, &HEFCDAB89UI, &H98BADCFEUI, &H10325476UI}
        Dim padded As Byte() = PadMessage(message)
        For offset As Integer = 0 To padded.Length - 1 Step BlockSize
            CompressBlock(state, padded, offset)
        Next
        Dim digest(4 * state.Length - 1) As Byte
        For i As Integer = 0 To digest.Length - 1
            digest(i) = CByte((state(i \ 4) >> (8 * (i Mod 4))) And 255)
        Next
        Return digest
    End Function

    Sub Main()
        Console.InputEncoding = Encoding.UTF8
        Dim line As String = If(Console.ReadLine(), "")
        Dim digest As Byte() = ComputeMd5(Encoding.UTF8.GetBytes(line))
        Console.WriteLine(Convert.ToHexString(digest).ToLowerInvariant())
    End Sub
End Module
