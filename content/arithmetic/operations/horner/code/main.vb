' Schemat Hornera: oblicza W(c) i dzieli wielomian W przez x - c.
' Wejście: stopień n, n + 1 współczynników od najwyższej potęgi, punkt c.
' Wyjście: W(c) iteracyjnie, W(c) rekurencyjnie, współczynniki ilorazu.
Option Strict On

Imports System
Imports System.Globalization

Module Program
    Function Horner(coefficients As Long(), x As Long) As Long
        Dim value As Long = coefficients(0)
        For i As Integer = 1 To coefficients.Length - 1
            ' Mnożenie podnosi o jeden wykładniki wcześniejszych wyrazów.
            value = value * x + coefficients(i)
        Next
        Return value
    End Function

    Function HornerRecursive(coefficients As Long(), degree As Integer,
                             x As Long) As Long
        If degree = 0 Then
            Return coefficients(0)
        End If
        Dim value As Long = HornerRecursive(coefficients, degree - 1, x)
        Return value * x + coefficients(degree)
    End Function

    ' Wyniki pośrednie schematu, bez ostatniego, tworzą iloraz.
    Function DivideByBinomial(coefficients As Long(), c As Long) As Long()
        Dim degree As Integer = coefficients.Length - 1
        Dim quotient(degree - 1) As Long
        Dim value As Long = 0
        For i As Integer = 0 To degree - 1
            value = value * c + coefficients(i)
            quotient(i) = value
        Next
        Return quotient
    End Function

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim degree As Integer = Integer.Parse(tokens(0))
        Dim coefficients(degree) As Long
        For i As Integer = 0 To degree
            coefficients(i) = Long.Parse(tokens(i + 1))
        Next
        Dim c As Long = Long.Parse(tokens(degree + 2))

        Console.WriteLine(Horner(coefficients, c))
        Console.WriteLine(HornerRecursive(coefficients, degree, c))
        Console.WriteLine(String.Join(" ", DivideByBinomial(coefficients, c)))
    End Sub
End Module
