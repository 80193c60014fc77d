' Kod U2: zapisuje liczbę całkowitą na n bitach i odczytuje ją z powrotem.
' Wejście: q, a potem q par: liczba bitów n (1–64) i liczba x.
' Wyjście: dla każdej pary kod i jego wartość albo BRAK (x poza zakresem).
Option Strict On

Imports System
Imports System.Globalization
Imports System.Linq

Module Program
    ' Bit o indeksie 0 jest najmłodszy, a ostatni to bit znaku.
    Sub NegateCode(bits As Integer())
        ' Jedynka dodawana po negacji to początkowe przeniesienie.
        Dim carry As Integer = 1
        For i As Integer = 0 To bits.Length - 1
            Dim sum As Integer = (1 - bits(i)) + carry
            bits(i) = sum Mod 2
            carry = sum \ 2
        Next
    End Sub

    Function EncodeTwosComplement(value As Long, width As Integer) As Integer()
        Dim bits(width - 1) As Integer
        ' Dzielimy liczbę ze znakiem, bo moduł -2^63 nie mieści się w typie.
        Dim quotient As Long = value
        For i As Integer = 0 To width - 1
            bits(i) = If(quotient Mod 2 = 0, 0, 1)
            quotient \= 2
        Next
        If value < 0 Then
            NegateCode(bits)
        End If
        ' Liczba spoza zakresu gubi cyfry albo dostaje zły bit znaku.
        Dim signBit As Integer = If(value < 0, 1, 0)
        If quotient <> 0 OrElse bits(width - 1) <> signBit Then
            Return Nothing
        End If
        Return bits
    End Function

    Function DecodeTwosComplement(bits As Integer()) As Long
        Dim value As Long = -bits.Last()
        For i As Integer = bits.Length - 2 To 0 Step -1
            value = 2 * value + bits(i)
        Next
        Return value
    End Function

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        For i As Integer = 1 To tokens.Length - 1 Step 2
            Dim width As Integer = Integer.Parse(tokens(i))
            Dim value As Long = Long.Parse(tokens(i + 1))
            Dim bits As Integer() = EncodeTwosComplement(value, width)
            If bits Is Nothing Then
                Console.WriteLine("BRAK")
            Else
                Dim code As String = String.Concat(Enumerable.Reverse(bits))
                Console.WriteLine($"{code} {DecodeTwosComplement(bits)}")
            End If
        Next
    End Sub
End Module
