' Działania na cyfrach: rozkłada liczbę na cyfry dzieleniem przez 10.
' Wejście: q, a potem q liczb całkowitych.
' Wyjście: liczba cyfr, ich suma, pierwiastek cyfrowy i odwrócona liczba.
Option Strict On

Imports System
Imports System.Globalization

Module Program
    Function CountDigits(n As Long) As Integer
        Dim rest As Long = Math.Abs(n)
        ' Zaczynamy od 1, bo zero też ma jedną cyfrę.
        Dim count As Integer = 1
        While rest >= 10
            rest \= 10
            count += 1
        End While
        Return count
    End Function

    Function SumDigits(n As Long) As Integer
        Dim rest As Long = Math.Abs(n)
        Dim total As Integer = 0
        While rest > 0
            total += CInt(rest Mod 10)
            rest \= 10
        End While
        Return total
    End Function

    Function FindDigitalRoot(n As Long) As Integer
        Dim root As Integer = SumDigits(n)
        While root >= 10
            root = SumDigits(root)
        End While
        Return root
    End Function

    Function ReverseDigits(n As Long) As Long
        Dim rest As Long = Math.Abs(n)
        Dim result As Long = 0
        While rest > 0
            ' Mnożenie przez 10 robi na końcu miejsce na odciętą cyfrę.
            result = 10 * result + (rest Mod 10)
            rest \= 10
        End While
        Return Math.Sign(n) * result
    End Function

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim queryCount As Integer = Integer.Parse(tokens(0))
        For i As Integer = 1 To queryCount
            Dim n As Long = Long.Parse(tokens(i))
            Console.Write($"{CountDigits(n)} {SumDigits(n)} ")
            Console.WriteLine($"{FindDigitalRoot(n)} {ReverseDigits(n)}")
        Next
    End Sub
End Module
