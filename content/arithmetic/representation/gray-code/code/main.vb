' Kod Graya: koduje i dekoduje liczby nieujemne.
' Wejście: długość słowa n, liczba q, a potem q liczb.
' Wyjście: słowa n-bitowe, potem każda liczba zakodowana i zdekodowana.
Option Strict On

Imports System
Imports System.Linq

Module Program
    Function ToGray(number As Long) As Long
        ' Jedynka powstaje tam, gdzie bit różni się od lewego sąsiada.
        Return number Xor (number >> 1)
    End Function

    Function FromGray(code As Long) As Long
        ' Bit liczby to XOR bitów kodu od tej samej pozycji wzwyż.
        Dim number As Long = 0
        While code > 0
            number = number Xor code
            code >>= 1
        End While
        Return number
    End Function

    Function FormatWord(code As Long, n As Integer) As String
        Return Convert.ToString(code, 2).PadLeft(n, "0"c)
    End Function

    Sub Main()
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim n As Integer = Integer.Parse(tokens(0))
        Dim words = From i In Enumerable.Range(0, 1 << n)
                    Select FormatWord(ToGray(i), n)
        Console.WriteLine(String.Join(" ", words))
        For Each token As String In tokens.Skip(2)
            Dim value As Long = Long.Parse(token)
            Console.WriteLine($"{ToGray(value)} {FromGray(value)}")
        Next
    End Sub
End Module
