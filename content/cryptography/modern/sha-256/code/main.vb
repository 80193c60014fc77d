' SHA-256: oblicza 256-bitowy skrót wiadomości. Kod służy do nauki.
' Wejście: jeden wiersz, traktowany jako bajty UTF-8.
' Wyjście: skrót zapisany 64 cyframi szesnastkowymi.
Option Strict On

Imports System
Imports System.Collections.Generic
Imports System.Numerics.BitOperations
Imports System.Text

Module Program
    Const BlockSize As Integer = 64
    Const RoundCount As Integer = 64

    ReadOnly Primes As Integer() = FindPrimes(RoundCount)
    ReadOnly Constants As UInteger() = Array.ConvertAll(
        Primes, Function(prime) ExtractFraction(Math.Cbrt(prime)))

    Function FindPrimes(count As Integer) As Integer()
        Dim result As New List(Of Integer)
        Dim candidate As Integer = 2
        While result.Count < count
            If result.TrueForAll(Function(prime) candidate Mod prime <> 0) Then
                result.Add(candidate)
            End If
            candidate += 1
        End While
        Return result.ToArray()
    End Function

    ' Zwraca pierwsze 32 bity po przecinku.
    Function ExtractFraction(root As Double) As UInteger
        Return CUInt(Math.Floor((root Mod 1) * 2 ^ 32))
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
            padded(padded.Length - 1 - i) = CByte((bitCount >> (8 * i)) And 255)
        Next
        Return padded
    End Function

    Function ExpandBlock(padded As Byte(), offset As Integer) As UInteger()
        ' Słowa składamy od najstarszego bajtu.
        Dim w(RoundCount - 1) As UInteger
        For i As Integer = 0 To BlockSize - 1
            w(i \ 4) = (w(i \ 4) << 8) Or padded(offset + i)
        Next
        For i As Integer = 16 To RoundCount - 1
            Dim x As UInteger = w(i - 15)
            Dim y As UInteger = w(i - 2)
            Dim s0 As Long =
                RotateRight(x, 7) Xor RotateRight(x, 18) Xor (x >> 3)
            Dim s1 As Long =
                RotateRight(y, 17) Xor RotateRight(y, 19) Xor (y >> 10)
            w(i) = TruncateToWord(s0 + s1 + w(i - 16) + w(i - 7))
        Next
        Return w
    End Function

    ' Tablica v to zmienne od a do h.
    Sub ApplyRound(v As UInteger(), constant As UInteger, word As UInteger)
        Dim a As UInteger = v(0)
        Dim e As UInteger = v(4)
        Dim s0 As Long =
            RotateRight(a, 2) Xor RotateRight(a, 13) Xor RotateRight(a, 22)
        Dim s1 As Long =
            RotateRight(e, 6) Xor RotateRight(e, 11) Xor RotateRight(e, 25)
        Dim choice As Long = (e And v(5)) Xor (Not e And v(6))
        Dim majority As Long = (a And v(1)) Xor (a And v(2)) Xor (v(1) And v(2))
        Dim t1 As Long = v(7) + s1 + choice + constant + word
        Dim t2 As Long = s0 + majority
        ' Po przesunięciu dawne d stoi na pozycji e.
        Array.Copy(v, 0, v, 1, v.Length - 1)
        v(4) = TruncateToWord(v(4) + t1)
        v(0) = TruncateToWord(t1 + t2)
    End Sub

    Sub CompressBlock(state As UInteger(), w As UInteger())
        Dim variables As UInteger() = DirectCast(state.Clone(), UInteger())
        For i As Integer = 0 To RoundCount - 1
            ApplyRound(variables, Constants(i), w(i))
        Next
        ' Bez dodania starego stanu kompresję znanego bloku dałoby się cofnąć.
        For i As Integer = 0 To state.Length - 1
            state(i) = TruncateToWord(CLng(state(i)) + variables(i))
        Next
    End Sub

    Function ComputeSha256(message As Byte()) As Byte()
        Dim state(7) As UInteger
        For i As Integer = 0 To state.Length - 1
            state(i) = ExtractFraction(Math.Sqrt(Primes(i)))
        Next
        Dim padded As Byte() = PadMessage(message)
        For offset As Integer = 0 To padded.Length - 1 Step BlockSize
            CompressBlock(state, ExpandBlock(padded, offset))
        Next
        Dim digest(4 * state.Length - 1) As Byte
        For i As Integer = 0 To digest.Length - 1
            digest(i) = CByte((state(i \ 4) >> (24 - 8 * (i Mod 4))) And 255)
        Next
        Return digest
    End Function

    Sub Main()
        Console.InputEncoding = Encoding.UTF8
        Dim line As String = If(Console.ReadLine(), "")
        Dim digest As Byte() = ComputeSha256(Encoding.UTF8.GetBytes(line))
        Console.WriteLine(Convert.ToHexString(digest).ToLowerInvariant())
    End Sub
End Module
